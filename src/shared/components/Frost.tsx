import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent with a veil that content can scroll under. */
export function Frost(): ReactElement {
  return (
    <BlurView intensity={40} style={StyleSheet.absoluteFill}>
      <View className="flex-1 bg-page opacity-90" />
    </BlurView>
  );
}
