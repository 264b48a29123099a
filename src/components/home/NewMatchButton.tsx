import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../ui/Button';

export function NewMatchButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  return (
    <Button label="New match" icon={Plus} variant={variant} onPress={() => router.navigate('/match/new')} />
  );
}
