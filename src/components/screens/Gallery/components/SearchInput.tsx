import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, RoundButton } from 'src/components/common';
import { INPUT_TEXT_STYLE, RADII, SIZES, SPACING, useColors } from 'src/theme';

const SEARCH_LABEL = 'Search notes and addresses';

interface SearchInputProps {
  query: string;
  onChange: (query: string) => void;
}

export default function SearchInput({
  query,
  onChange,
}: SearchInputProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors.surfaceVariant,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <Icon name="magnify" size={24} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={SEARCH_LABEL}
        placeholder={SEARCH_LABEL}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== '' && (
        <RoundButton
          icon="close"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.lg,
    marginHorizontal: SPACING.lg,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
});
