import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import type { RowAction } from "@/src/components/backlog/rowActions";
import { IconAction } from "@/src/components/common/IconAction";
import { Sheet } from "@/src/components/common/Sheet";
import { layout, size, space, textStyles } from "@/src/components/theme";

interface Props {
  title: string;
  actions: RowAction[];
}

/** Everything that the gestures do, for a keyboard and for those who have not found them. */
export function RowMenu({ title, actions }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconAction icon="dots-vertical" label="More actions" onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onDismiss={() => setOpen(false)}>
        <ScrollView>
          {actions.map(({ label, icon, run }) => (
            <TouchableRipple
              key={label}
              role="button"
              onPress={() => {
                setOpen(false);
                run();
              }}
            >
              <View style={styles.action}>
                <Icon source={icon} size={size.icon} />
                <Text style={[textStyles.body, layout.fill]}>{label}</Text>
              </View>
            </TouchableRipple>
          ))}
        </ScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: "row", alignItems: "center", gap: space.l, padding: space.l },
});
