import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Animated, Modal, PanResponder, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconAction } from "@/src/components/common/IconAction";
import { UserText } from "@/src/components/common/UserText";
import { layout, radius, size, space, textStyles, useAppTheme } from "@/src/components/theme";

const RISE = 320;
const RISE_MS = 220;
const PULL_TO_DISMISS = 80;

interface Props {
  visible: boolean;
  onDismiss: () => void;
  title: string;
  /** Drawn from edge to edge. Content that can outgrow the screen brings its own scroll view. */
  children: ReactNode;
}

export function Sheet({ visible, ...panel }: Props): ReactElement | null {
  return visible ? <OpenSheet {...panel} /> : null;
}

function OpenSheet({ onDismiss, title, children }: Omit<Props, "visible">): ReactElement {
  const { colors, animation } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE * animation.scale));
  const [rise] = useState(() =>
    Animated.timing(translateY, {
      toValue: 0,
      duration: RISE_MS * animation.scale,
      useNativeDriver: false,
    }),
  );
  useEffect(() => rise.start(), [rise]);

  const pull = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy }) => (dy > PULL_TO_DISMISS ? onDismiss() : rise.start()),
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[
            layout.column,
            styles.panel,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + space.s,
              transform: [{ translateY }],
            },
          ]}
        >
          <View {...pull.panHandlers}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            <View style={styles.heading}>
              <UserText role="heading" numberOfLines={2} style={[textStyles.title, layout.fill]}>
                {title}
              </UserText>
              <IconAction icon="close" label="Close" onPress={onDismiss} />
            </View>
          </View>
          {children}
        </Animated.View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={[layout.fill, { minHeight: insets.top + size.target }]}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the panel comes first for the keyboard and for screen readers.
  backdrop: { flex: 1, flexDirection: "column-reverse" },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: 2, marginTop: space.s },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.s,
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
});
