import JsBarcode from 'jsbarcode';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {BarcodeRow, BarcodeSymbology} from '../layout/types';

const JSBARCODE_FORMATS: Record<BarcodeSymbology, string> = {
  code128: 'CODE128B',
  ean13: 'EAN13',
  ean8: 'EAN8',
  upca: 'UPC',
};

/** Returns one character for each module: "1" for a bar and "0" for a space. */
function encodeModules({symbology, value}: BarcodeRow): string {
  const target: {encodings: {data: string}[]} = {encodings: []};
  JsBarcode(target, value, {format: JSBARCODE_FORMATS[symbology], flat: true});
  return target.encodings.map(encoding => encoding.data).join('');
}

interface BarcodeGraphicProps {
  row: BarcodeRow;
  pointsPerDot: number;
  color: string;
}

export function BarcodeGraphic({row, pointsPerDot, color}: BarcodeGraphicProps): ReactElement {
  const modules = encodeModules(row);
  const path = Array.from(
    modules.matchAll(/1+/g),
    bar => `M${bar.index} 0h${bar[0].length}v1H${bar.index}z`,
  ).join('');
  return (
    <View accessible role="img" aria-label={`Barcode ${row.value}`} style={styles.container}>
      <Svg
        width={modules.length * row.moduleWidthDots * pointsPerDot}
        height={row.heightDots * pointsPerDot}
        viewBox={`0 0 ${modules.length} 1`}
        preserveAspectRatio="none">
        <Path d={path} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({container: {alignItems: 'center'}});
