import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  PageBackground,
  Row,
  Text,
} from '../../../design-system';
import type { ScreenProps } from '../../../shared/routes';
import { FormContent } from '../../elements/ScrollContent';
import { Brand } from './Brand';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <PageBackground />
      <FormContent>
        <Column gap="md" style={styles.content}>
          <Brand />
          <SignInForm
            onForgotPassword={email =>
              navigation.navigate('ForgotPassword', { email })
            }
          />
          <Row wrap justify="center" gap="sm">
            <Text variant="caption" color="textTertiary">
              {t('signIn.partnersOnly')}
            </Text>
            <Row gap="sm">
              <Button
                variant="link"
                label={t('signIn.terms')}
                onPress={() => navigation.navigate('Terms')}
              />
              <Button
                variant="link"
                label={t('signIn.privacy')}
                onPress={() => navigation.navigate('Privacy')}
              />
            </Row>
          </Row>
        </Column>
      </FormContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { width: '100%', maxWidth: 460, alignSelf: 'center' },
});
