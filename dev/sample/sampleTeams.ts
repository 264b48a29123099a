import { STARTER_COUNT } from '@/logic/match/constants';
import type { SavedTeam } from '@/logic/teams/savedTeam';

const JERSEY_NUMBERS = [7, 3, 11, 5, 9, 2, 14, 18, 22, 4, 8, 1, 10, 6, 12, 21, 15, 17, 23];

/** `playerNames` is comma-separated. `teamNumber` selects the ids and the jersey numbers. */
export function createSampleTeam(teamNumber: number, name: string, playerNames: string): SavedTeam {
  const id = `sample-team-${teamNumber}`;
  const players = playerNames.split(', ').map((playerName, index) => ({
    id: `${id}-player-${index}`,
    name: playerName,
    jersey: JERSEY_NUMBERS[(teamNumber * 9 + index) % JERSEY_NUMBERS.length] ?? null,
    starter: index < STARTER_COUNT,
  }));
  return { id, name, players };
}

export const TIGERS = createSampleTeam(
  0,
  'Tigers',
  'Arjun, Kiran, Dev, Manoj, Sagar, Imran, Vikas, Pranav, Yusuf',
);
export const HAWKS = createSampleTeam(1, 'Hawks', 'Rohit, Ajay, Nitin, Selva, Gurpal, Anil, Hari, Mohit');
export const LAKE_BOYS = createSampleTeam(
  2,
  'Lake Boys',
  'Ravi, Sunil, Karthik, Deepak, Farhan, Naveen, Om, Tej',
);
export const HILL_QUEENS = createSampleTeam(
  3,
  'Hill Queens',
  'Asha, Meena, Kavya, Pooja, Ritu, Sana, Divya, Lata',
);
export const RIVER_STARS = createSampleTeam(
  4,
  'River Stars',
  'Priya, Nisha, Anju, Zoya, Geeta, Malar, Rekha, Uma',
);
