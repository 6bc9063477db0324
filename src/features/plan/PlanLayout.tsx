import { useRef, type ComponentRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { useFrame } from '../../hooks/useFrame';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { t } from '../../i18n';
import type { Boat } from '../../lib/boat/boat';
import { space } from '../../theme/tokens';
import { pageStyles, Scroller } from '../../ui/Page';
import { Fill } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { AnswerCard } from './AnswerCard';
import { ChangeBoatButton } from './ChangeBoatButton';

interface Props {
  boat: Boat;
  conditions: ReactNode;
  details: ReactNode;
  footer: ReactNode;
}

/** The answer never leaves the screen: it is pinned over the conditions on a phone, and beside them otherwise. */
export function PlanLayout({ boat, conditions, details, footer }: Props) {
  const { wide, short } = useFrame();
  const isTyping = useKeyboardShown();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const conditionsHeight = useRef(0);

  function showDetails() {
    Keyboard.dismiss();
    scroller.current?.scrollTo({ y: conditionsHeight.current + space.sm });
  }

  const answer = <AnswerCard onDetails={wide ? undefined : showDetails} />;
  const pinned = <View style={[pageStyles.column, styles.pinned]}>{answer}</View>;
  // A phone on its side has no height to pin anything in.
  const aside = (
    <Fill style={styles.aside}>
      {!short && pinned}
      <Scroller contentContainerStyle={[pageStyles.column, pageStyles.body]}>
        {short && answer}
        {details}
      </Scroller>
    </Fill>
  );
  return (
    <Screen
      scrollsItself
      title={t('plan.title')}
      subtitle={boat.name}
      actions={<ChangeBoatButton boatId={boat.id} />}
      aside={aside}
      footer={!isTyping && footer}
    >
      {!wide && pinned}
      <Scroller
        ref={scroller}
        keyboardDismissMode={process.env.EXPO_OS === 'ios' ? 'on-drag' : 'none'}
        contentContainerStyle={[pageStyles.column, pageStyles.body]}
      >
        <View
          style={styles.cards}
          onLayout={({ nativeEvent }) => (conditionsHeight.current = nativeEvent.layout.height)}
        >
          {conditions}
        </View>
        {!wide && details}
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  aside: { paddingTop: space.md },
  pinned: { paddingBottom: space.sm },
  cards: { gap: space.sm },
});
