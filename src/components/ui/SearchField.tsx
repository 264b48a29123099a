import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 120;

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactNode {
  return (
    <TextField
      label="Search by team name"
      placeholder="Search by team name"
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={onChange}
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={
        query !== '' && (
          <IconButton icon={X} label="Clear search" onPress={() => onChange('')} style={styles.clearButton} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -12 } });
