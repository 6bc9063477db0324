import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFrame } from '../hooks/useFrame';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { READABLE, space } from '../theme/tokens';
import { BouncingContext } from './BounceGuard';
import { Fill, Row } from './Row';
import { Text } from './Text';

// The parts that screens and sheets share.

interface HeadProps {
  title: string;
  subtitle?: string;
  start?: ReactNode;
  end?: ReactNode;
}

export function PageHead({ title, subtitle, start, end }: HeadProps) {
  const { short, onItsSide } = useFrame();
  const deaf = use(BouncingContext) && pageStyles.deaf;
  return (
    <Row
      gap="md"
      style={[
        pageStyles.column,
        pageStyles.head,
        short && pageStyles.shortHead,
        onItsSide && { paddingVertical: space.xs },
        deaf,
      ]}
    >
      {start}
      <Fill style={!start && pageStyles.indent}>
        <Text kind="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text kind="caption" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        )}
      </Fill>
      {end}
    </Row>
  );
}

export function Scroller({ contentContainerStyle, ...rest }: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      tabIndex={0}
      // A scroll bar is grey, even in night view.
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
      {...rest}
    />
  );
}

const ScrollToContext = createContext<(y: number) => void>(() => undefined);

export function PageBody({ children }: { children: ReactNode }) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollTo = useCallback((y: number) => scroller.current?.scrollTo({ y }), []);
  return (
    <Scroller ref={scroller} contentContainerStyle={[pageStyles.column, pageStyles.body]}>
      <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
    </Scroller>
  );
}

/** A child of a page's body that scrolls itself to the top whenever `when` becomes a new, truthy value. */
export function Reveal({ when, children }: { when: unknown; children: ReactNode }) {
  const scrollTo = use(ScrollToContext);
  const view = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (when) view.current?.measure((_x, y) => scrollTo(y));
  }, [when, scrollTo]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

export function PageFoot({ children }: { children: ReactNode }) {
  const deaf = use(BouncingContext) && pageStyles.deaf;
  // On a phone on its side, the keyboard leaves room for the field and no more.
  const { onItsSide } = useFrame();
  const crowded = useKeyboardShown() && onItsSide;
  return children && !crowded ? (
    <View style={[pageStyles.column, pageStyles.foot, deaf]}>{children}</View>
  ) : null;
}

export const pageStyles = StyleSheet.create({
  column: { width: '100%', maxWidth: READABLE, alignSelf: 'center', paddingHorizontal: space.md },
  head: { minHeight: 72, paddingVertical: space.md },
  shortHead: { minHeight: 56, paddingVertical: space.sm },
  indent: { paddingLeft: space.xs },
  body: { gap: space.sm, paddingBottom: space.md },
  deaf: { pointerEvents: 'none' },
  foot: { gap: space.sm, paddingVertical: space.sm },
});
