import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  RowGroup,
  SectionHeader,
  SegmentedControl,
  SettingsRow,
  Switch,
  type Option,
} from '../../../components';
import {
  selectAreSoundsEnabled,
  selectThemeMode,
  setSoundsEnabled,
  setThemeMode,
  type ThemeMode,
} from '../../../features/preferences';
import {useAppDispatch, useAppSelector} from '../../../store';
import {spacing} from '../../../theme';

const THEME_OPTIONS: Option<ThemeMode>[] = [
  {value: 'system', label: 'Automatic'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function PreferencesSection(): ReactElement {
  const dispatch = useAppDispatch();
  const themeMode = useAppSelector(selectThemeMode);
  const areSoundsEnabled = useAppSelector(selectAreSoundsEnabled);
  return (
    <>
      <SectionHeader title="This phone" />
      <RowGroup>
        <View style={styles.theme}>
          <SettingsRow icon="theme-light-dark" tone="purple" title="Theme" />
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={themeMode}
            onChange={mode => dispatch(setThemeMode(mode))}
          />
        </View>
        <SettingsRow
          icon="volume-high"
          tone="teal"
          title="Sounds"
          subtitle="Scan tones and alerts"
          control={
            <Switch
              label="Sounds"
              value={areSoundsEnabled}
              onChange={isEnabled => dispatch(setSoundsEnabled(isEnabled))}
            />
          }
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({theme: {paddingBottom: spacing.md}});
