import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import type {BarcodeCamera, BarcodeRead} from '../../src/platform';

const LABEL_VISIBLE_MS = 900;
const BAR_COUNT = 24;

/** Gives the fake camera an image: a bench and, while a code is in view, a label. */
export function withCameraImage(Camera: BarcodeCamera): BarcodeCamera {
  return function CameraWithImage({onRead, ...cameraProps}) {
    const [lastRead, setLastRead] = useState<BarcodeRead | null>(null);

    useEffect(() => {
      const timer = setTimeout(() => setLastRead(null), LABEL_VISIBLE_MS);
      return () => clearTimeout(timer);
    }, [lastRead]);

    const handleRead = (read: BarcodeRead) => {
      setLastRead({...read});
      onRead(read);
    };

    return (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.bench]}>
        <Camera {...cameraProps} onRead={handleRead} />
        {lastRead && <BarcodeLabel code={lastRead.value} />}
      </View>
    );
  };
}

/** The bars vary with `code` but do not encode it. */
function BarcodeLabel({code}: {code: string}): ReactElement {
  const barWidths = Array.from(
    {length: BAR_COUNT},
    (_, index) => 1 + ((code.charCodeAt(index % code.length) + index * index) % 4),
  );
  return (
    <View style={styles.label}>
      <View style={styles.bars}>
        {barWidths.map((width, index) => (
          <View key={index} style={[styles.bar, {width}]} />
        ))}
      </View>
      <Text numberOfLines={1} style={styles.caption}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bench: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#3B475C',
    boxShadow: 'inset 0 0 120px 24px #0B1120',
  },
  label: {maxWidth: 150, padding: 8, paddingBottom: 2, borderRadius: 4, backgroundColor: '#F1F5F9'},
  bars: {flexDirection: 'row', justifyContent: 'center', gap: 2, height: 38},
  bar: {backgroundColor: '#0F172A'},
  caption: {fontSize: 11, lineHeight: 16, textAlign: 'center', color: '#0F172A'},
});
