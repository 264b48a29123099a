import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';

import { useHapticsWhen } from '@/hooks/useHaptics';
import { useCountdownMs } from '@/hooks/useTimeValue';
import { getCountdownRemainingMs } from '@/logic/match/clock';
import { RAID_DURATION_MS, SECOND_MS } from '@/logic/match/constants';
import { formatCount } from '@/logic/text/format';
import { useServices } from '@/store/ServicesContext';

import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const WARNING_SECONDS = 10;

/** Counts down from when it mounts. It never logs anything. */
export function RaidClock(): ReactNode {
  const { getEpochMs } = useServices();
  const [startEpochMs] = useState(getEpochMs);
  const seconds =
    useCountdownMs((epochMs) => getCountdownRemainingMs(startEpochMs, RAID_DURATION_MS, epochMs)) / SECOND_MS;
  useHapticsWhen(seconds <= WARNING_SECONDS, 'WARNING');
  useHapticsWhen(seconds === 0, 'ALARM');

  const color = seconds <= WARNING_SECONDS ? 'danger' : 'accentText';
  return (
    <Row accessible role="timer" aria-label={`${formatCount(seconds, 'second')} of the raid left`} gap={4}>
      <Icon icon={Timer} color={color} />
      <Text variant="mediumNumber" color={color} align="right" style={{ minWidth: 28 }}>
        {seconds}
      </Text>
    </Row>
  );
}
