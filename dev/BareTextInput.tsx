import { useState } from 'react';
import { TextInput } from 'react-native';

import { cardTypography, spacing } from '@/design';

/** A controlled input with no app around it: the baseline of the preview benchmark. */
export function BareTextInput() {
  const [text, setText] = useState('');
  return (
    <TextInput
      aria-label="Card text"
      multiline
      value={text}
      style={[cardTypography.medium, { flex: 1, padding: spacing.xl }]}
      onChangeText={setText}
    />
  );
}
