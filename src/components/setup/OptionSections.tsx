import type { ReactNode } from 'react';

import { FORMAT_NAMES, FORMAT_PRESETS } from '@/logic/match/formats';
import type { MatchFormat } from '@/logic/match/types';
import type { MatchOptions, MinuteField } from '@/logic/setup/matchOptions';
import { describeTimings } from '@/logic/text/matchText';

import { ListCard } from '../ui/Card';
import { Section } from '../ui/Section';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/Switch';
import { Caption } from '../ui/Text';

import { MinuteStepper } from './MinuteStepper';

const FORMAT_OPTIONS: SegmentOption<MatchFormat>[] = [
  { value: 'MEN_INTL', label: 'Men', caption: 'International', accessibilityLabel: FORMAT_NAMES.MEN_INTL },
  {
    value: 'WOMEN_INTL',
    label: 'Women',
    caption: 'International',
    accessibilityLabel: FORMAT_NAMES.WOMEN_INTL,
  },
  { value: 'AMATEUR', label: 'Amateur', caption: 'Your timings' },
];

interface OptionSectionProps {
  options: MatchOptions;
  onChange: (changes: Partial<MatchOptions>) => void;
}

export function FormatSection({ options, onChange }: OptionSectionProps): ReactNode {
  function renderStepper(field: MinuteField): ReactNode {
    return (
      <MinuteStepper field={field} text={options[field]} onChange={(text) => onChange({ [field]: text })} />
    );
  }

  return (
    <Section label="Format">
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={options.format}
        onChange={(format) => onChange({ format })}
      />
      {options.format === 'AMATEUR' ? (
        <ListCard>
          {renderStepper('halfMinutes')}
          {renderStepper('breakMinutes')}
          <SwitchRow
            label="Overtime when tied"
            value={options.overtimeEnabled}
            onChange={(overtimeEnabled) => onChange({ overtimeEnabled })}
          />
          {options.overtimeEnabled && renderStepper('overtimeMinutes')}
        </ListCard>
      ) : (
        <Caption>{describeTimings(FORMAT_PRESETS[options.format])}</Caption>
      )}
    </Section>
  );
}

export function LeagueRulesSection({ options, onChange }: OptionSectionProps): ReactNode {
  return (
    <Section label="League rules">
      <ListCard>
        <SwitchRow
          label="Super tackle"
          caption="2 points when 3 or fewer defend"
          value={options.superTackleEnabled}
          onChange={(superTackleEnabled) => onChange({ superTackleEnabled })}
        />
        <SwitchRow
          label="Do-or-die raid"
          caption="A third empty raid in a row is out"
          value={options.doOrDieEnabled}
          onChange={(doOrDieEnabled) => onChange({ doOrDieEnabled })}
        />
      </ListCard>
    </Section>
  );
}
