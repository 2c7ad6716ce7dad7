import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StatusBar} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {createStyles, spacing, useTheme} from '../../../theme';

/** A screen that is shown in place of the navigator, which `Screen` depends on. */
export function StandaloneScreen({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const {scheme} = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
}));
