import { useState, type ReactElement } from 'react';
import { Button, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { SWITCH_VALUES, switchStore, type SwitchName } from './switches';

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 56, right: 56, maxWidth: 280, maxHeight: '75%' },
  options: { backgroundColor: 'white', padding: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginBottom: 8 },
});

/** Floats above the app in `npm run dev:fake`. */
export function SwitchPanel(): ReactElement {
  const switches = useStore(switchStore);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.panel}>
      <Button title="Fakes" color="black" onPress={() => setIsOpen(!isOpen)} />
      {isOpen && (
        <ScrollView style={styles.options}>
          {(Object.keys(SWITCH_VALUES) as SwitchName[]).map((name) => (
            <View key={name}>
              <Text>{name}</Text>
              <View style={styles.row}>
                {SWITCH_VALUES[name].map((value) => (
                  <Button
                    key={value}
                    title={value}
                    disabled={switches[name] === value}
                    onPress={() => switchStore.setState({ [name]: value })}
                  />
                ))}
              </View>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
