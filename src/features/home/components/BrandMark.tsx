import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export function BrandMark(): ReactElement {
  return (
    <Image source={require('../../../../assets/brand-mark.png')} aria-hidden style={styles.mark} />
  );
}

const styles = StyleSheet.create({ mark: { width: 30, height: 30 } });
