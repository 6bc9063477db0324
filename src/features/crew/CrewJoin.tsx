import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useFrame } from '../../hooks/useFrame';
import { t } from '../../i18n';
import { mentionsInvite } from '../../lib/crew/invite';
import { space } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Input, type InputProps } from '../../ui/Input';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FollowTroubles } from './CrewNotes';
import { JoinProgress } from './JoinProgress';
import { PasteButton, ScanPrompt } from './ScanPrompt';
import { useFollowing } from './useFollowing';
import { useInvite } from './useInvite';
import { useJoinForm } from './useJoinForm';

/** Below this height the picture would push the fields out of sight. */
const ROOMY_HEIGHT = 760;

/** A typed code could bring no news without a relay, so there are no fields to type it in. */
function JoinByInvite() {
  return (
    <Screen title={t('crew.join.title')} footer={<PasteButton main />}>
      <Note tone="warn" icon="bell-off-outline" text={t('crew.notes.noRelay')} />
      <FollowTroubles />
      <EmptyState icon="qrcode-scan" title={t('crew.join.wayBack')} text={t('crew.join.offline')} />
    </Screen>
  );
}

function JoinByCode() {
  const { following } = useApp().crew;
  const { control, join } = useJoinForm();
  const takeInvite = useInvite();
  const { height } = useFrame();
  const listening = useFollowing(() => true) ?? false;

  const field = (name: 'code' | 'words', props: InputProps) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { onChange, value, ref }, fieldState }) => (
        <Input
          {...props}
          ref={ref}
          value={value}
          error={fieldState.error?.message}
          autoComplete="off"
          spellCheck={false}
          onChangeText={(text) => (mentionsInvite(text) ? void takeInvite(text) : onChange(text))}
        />
      )}
    />
  );

  return (
    <Screen
      title={t('crew.join.title')}
      subtitle={t('crew.join.heading')}
      footer={
        <>
          <JoinProgress />
          <Row align="stretch">
            <Button icon="account-plus" label={t('crew.join.button')} onPress={join} style={{ flex: 1 }} />
            {listening && (
              <Button
                kind="plain"
                label={t('crew.join.stop')}
                onPress={following.leave}
                style={{ flex: 1 }}
              />
            )}
          </Row>
        </>
      }
    >
      <FollowTroubles />
      <ScanPrompt compact={listening || height < ROOMY_HEIGHT} />
      <Card>
        <Text kind="heading">{t('crew.join.typed')}</Text>
        {field('code', {
          label: t('crew.join.code'),
          placeholder: t('crew.join.codeHint'),
          autoCapitalize: 'characters',
        })}
        {field('words', {
          label: t('crew.join.passphrase'),
          placeholder: t('crew.join.passphraseHint'),
          autoCapitalize: 'none',
          multiline: true,
          submitBehavior: 'blurAndSubmit',
          onSubmitEditing: join,
          style: styles.words,
        })}
      </Card>
    </Screen>
  );
}

export function CrewJoin() {
  return useApp().crew.following.hasRelay ? <JoinByCode /> : <JoinByInvite />;
}

const styles = StyleSheet.create({
  words: { minHeight: 72, paddingVertical: space.md, textAlignVertical: 'top' },
});
