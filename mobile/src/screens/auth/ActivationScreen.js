import { yupResolver } from '@hookform/resolvers/yup';
import { MIN_PASSWORD_LENGTH } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';
import { PasswordField } from '../../components/form/PasswordField';
import { HeroCard } from '../../components/HeroCard';
import { Logo } from '../../components/Logo';
import { QueryFallback } from '../../components/QueryFallback';
import { RecordTitle } from '../../components/RecordTitle';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatEmail } from '../../features/accounts/formatters';
import { activateAccount } from '../../features/auth/api';
import { CloseLinkButton } from '../../features/auth/CloseLinkButton';
import { DataNoticeField } from '../../features/auth/DataNoticeField';
import { ExpiredLinkState } from '../../features/auth/ExpiredLinkState';
import { useInvitation } from '../../features/auth/hooks';
import { isLinkError } from '../../features/auth/linkErrors';
import { LinkFormScreen } from '../../features/auth/LinkFormScreen';
import { createMessage, createNewPasswordSchema } from '../../utils/validation';

const schema = object({
  password: createNewPasswordSchema(),
  accepts_data_notice: boolean().isTrue(createMessage('dataNotice:required')),
});

export function ActivationScreen({ route }) {
  const { t } = useTranslation('auth');
  const token = route.params?.token;
  const invitationQuery = useInvitation(token);
  const invitation = invitationQuery.data;
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { password: '', accepts_data_notice: false },
  });

  if (!token || isLinkError(invitationQuery.error)) {
    return (
      <Screen isScrollable title={t('activation.title')}>
        <ExpiredLinkState message={t('activation.expiredMessage')} />
      </Screen>
    );
  }
  if (!invitation) {
    return (
      <Screen isScrollable title={t('activation.title')} actions={<CloseLinkButton />}>
        <QueryFallback query={invitationQuery} skeleton={<Skeleton hasHero rowCount={2} />} />
      </Screen>
    );
  }
  return (
    <LinkFormScreen
      form={form}
      token={token}
      redeemToken={activateAccount}
      title={t('activation.title')}
      submitLabel={t('activation.submit')}
      expiredMessage={t('activation.expiredMessage')}
      successMessage={t('activation.success')}
    >
      <HeroCard>
        <Logo size={44} />
        <RecordTitle tone="onHero">{t('activation.greeting', { name: invitation.display_name })}</RecordTitle>
        <Text tone="onHeroSecondary">
          {t('activation.invitation', {
            organisationName: invitation.organisation_name,
            email: formatEmail(invitation.email),
          })}
        </Text>
      </HeroCard>
      <PasswordField
        isNew
        name="password"
        label={t('password')}
        hint={t('passwordHint', { min: MIN_PASSWORD_LENGTH })}
      />
      <DataNoticeField name="accepts_data_notice" organisationName={invitation.organisation_name} />
    </LinkFormScreen>
  );
}
