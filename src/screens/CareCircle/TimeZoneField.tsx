import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Divider } from '../../components/Divider';
import { PickerField } from '../../components/Field';
import { Text } from '../../components/Text';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { findTimeZone, formatTimeZone, searchTimeZones } from './timeZones';

/** Shows an IANA time zone and opens a searchable list of them. */
export function TimeZoneField({
  label,
  hint,
  error,
  value,
  onChangeText,
}: TextFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        value={value ? formatTimeZone(value) : 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        isScrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <TimeZoneList
          selectedName={value}
          onSelect={name => {
            onChangeText?.(name);
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}

function TimeZoneList({
  selectedName,
  onSelect,
}: {
  selectedName: string;
  onSelect: (name: string) => void;
}) {
  const [query, setQuery] = useState('');
  const zones = useMemo(
    () => searchTimeZones(query, selectedName),
    [query, selectedName],
  );
  const selectedZone = findTimeZone(selectedName);

  return (
    <>
      <View style={styles.search}>
        <TextField
          label="City or country"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      </View>
      <FlatList
        role="radiogroup"
        aria-label="Time zones"
        data={zones}
        keyExtractor={zone => zone.name}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        style={styles.list}
        renderItem={({ item: zone }) => (
          <ChoiceRow
            title={formatTimeZone(zone.name)}
            subtitle={joinDetails(
              zone.countryName,
              zone.mainCities.slice(0, 3).join(', '),
            )}
            isSelected={zone === selectedZone}
            onPress={() => onSelect(zone.name)}
          />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyText}>
            No match. Try the country or a large city nearby.
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  // A fixed basis keeps the sheet still while the results change.
  list: {
    flexBasis: 460,
    flexGrow: 0,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
  },
  emptyText: { padding: spacing.xl },
});
