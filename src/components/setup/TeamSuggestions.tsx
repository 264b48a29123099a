import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { searchTeams, sortTeamsByLastMatch } from '@/logic/teams/savedTeam';
import { useMatchCatalog, useTeamCatalog } from '@/store/StoresContext';
import { RADII, SCREEN_PADDING } from '@/theme/layout';

import { Button } from '../ui/Button';

const MAX_SUGGESTION_COUNT = 12;

interface TeamSuggestionsProps {
  query: string;
  /** The other side's team. It stays in the row, disabled, to prevent a layout shift. */
  opponentId: string | undefined;
  onSelect: (teamName: string) => void;
}

export function TeamSuggestions({ query, opponentId, onSelect }: TeamSuggestionsProps): ReactNode {
  const { teams } = useTeamCatalog();
  const overviews = useMatchCatalog('overviews');
  const recentTeams = useMemo(() => sortTeamsByLastMatch(teams, overviews), [teams, overviews]);
  const suggestions = searchTeams(recentTeams, query).slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {suggestions.map(({ id, name }) => (
        <Button
          key={id}
          label={name}
          aria-label={`Use saved team ${name}`}
          icon={Plus}
          variant="secondary"
          size="small"
          disabled={id === opponentId}
          onPress={() => onSelect(name)}
          style={styles.suggestion}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_PADDING },
  row: { gap: 8, paddingHorizontal: SCREEN_PADDING },
  suggestion: { paddingRight: 16, borderRadius: RADII.pill },
});
