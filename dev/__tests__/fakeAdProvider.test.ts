import { createFakeAdProvider, parseAdMode } from '../fakeAdProvider';

jest.useFakeTimers();

test('"fixed" loads a creative with an embedded image', async () => {
  const creative = await createFakeAdProvider('fixed').load();

  expect(creative?.imageUri).toMatch(/^data:image\/png;base64,/);
});

test('"null" loads no creative', async () => {
  expect(await createFakeAdProvider('null').load()).toBeNull();
});

test('"delayed" loads the creative after 5 seconds', async () => {
  const onLoad = jest.fn();
  void createFakeAdProvider('delayed').load().then(onLoad);

  await jest.advanceTimersByTimeAsync(4999);
  expect(onLoad).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onLoad).toHaveBeenCalledWith(expect.objectContaining({ altText: 'Kabaddi mat shoes' }));
});

test('an absent mode defaults to "fixed"', () => {
  expect(parseAdMode(null)).toBe('fixed');
});

test('an unknown mode throws', () => {
  expect(() => parseAdMode('slow')).toThrow('"slow"');
});
