import { useEffect, useRef, type ComponentProps, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFrame } from '../hooks/useFrame';
import { READABLE, space } from '../theme/tokens';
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
  const { short } = useFrame();
  return (
    <Row gap="md" style={[pageStyles.column, pageStyles.head, short && pageStyles.shortHead]}>
      {start}
      <Fill style={!start && pageStyles.indent}>
        <Text kind="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text kind="caption" numberOfLines={2}>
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

interface BodyProps {
  /** Scrolls to the end whenever this becomes a new, truthy value. */
  revealEnd?: unknown;
  children: ReactNode;
}

export function PageBody({ revealEnd, children }: BodyProps) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (!revealEnd) return;
    // After the frame that lays out whatever has just been added.
    const frame = requestAnimationFrame(() => scroller.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [revealEnd]);

  return (
    <Scroller ref={scroller} contentContainerStyle={[pageStyles.column, pageStyles.body]}>
      {children}
    </Scroller>
  );
}

export function PageFoot({ children }: { children: ReactNode }) {
  return children ? <View style={[pageStyles.column, pageStyles.foot]}>{children}</View> : null;
}

export const pageStyles = StyleSheet.create({
  column: { width: '100%', maxWidth: READABLE, alignSelf: 'center', paddingHorizontal: space.md },
  head: { minHeight: 72, paddingVertical: space.md },
  shortHead: { minHeight: 56, paddingVertical: space.sm },
  indent: { paddingLeft: space.xs },
  body: { gap: space.sm, paddingBottom: space.md },
  foot: { gap: space.sm, paddingVertical: space.sm },
});
