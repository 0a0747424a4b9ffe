import type { Language } from '@divit/domain/i18n/language';
import { router } from 'expo-router';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { Pills } from '../../components/Choices';
import { SummaryBand } from '../../components/Figures';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Menu } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { LANGUAGE_CHOICES } from '../../config/languages';
import { useAction } from '../../hooks/useAction';
import { useOwnProfile } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useDesk, useSession } from '../../providers/session';
import { moreStrings } from './strings';

const SCHOOL = [
  { key: 'timetable', icon: 'clock', to: '/timetable' },
  { key: 'duty', icon: 'map-pin', to: '/duty-lists' },
  { key: 'criteria', icon: 'sliders', to: '/criteria-sets' },
  { key: 'inspection', icon: 'check-square', to: '/inspection' },
] as const;
const COLLEAGUES = [
  { key: 'messages', icon: 'mail', to: '/messages' },
  { key: 'blocked', icon: 'slash', to: '/blocked' },
] as const;
const SETTINGS = [
  { key: 'notSaved', icon: 'upload-cloud', to: '/not-saved' },
  { key: 'privacy', icon: 'lock', to: '/privacy' },
  { key: 'rules', icon: 'flag', to: '/forum-rules' },
] as const;
const ADMIN = [{ key: 'admin', icon: 'shield', to: '/admin' }] as const;

export function MoreScreen() {
  const t = useStrings(moreStrings);
  const session = useSession();
  const { save } = useDesk();
  const { displayName, schoolName, email, isAdmin } = useOwnProfile();
  const switchLanguage = useAction(async (language: Language) => {
    await session.chooseLanguage(language);
    await save({ kind: 'me', op: 'update', data: { language } });
  });

  return (
    <Screen tab title={t('title')} subtitle={t('subtitle')}>
      <Tappable onPress={() => router.push('/profile')}>
        <SummaryBand>
          <Row gap={12}>
            <BrandMark size={40} />
            <Column gap={0} grow>
              <Words type="caption" ink="gold">
                {t('profile')}
              </Words>
              <Words type="cardTitle" ink="onNavy">
                {displayName}
              </Words>
              <Words type="small" ink="onNavyMuted">
                {schoolName || email}
              </Words>
            </Column>
            <Glyph name="chevron-right" ink="onNavy" />
          </Row>
        </SummaryBand>
      </Tappable>
      {isAdmin && <Menu strings={moreStrings} entries={ADMIN} />}
      <SectionHead title={t('school')} />
      <Menu strings={moreStrings} entries={SCHOOL} />
      <SectionHead title={t('colleagues')} />
      <Menu strings={moreStrings} entries={COLLEAGUES} />
      <SectionHead title={t('settings')} />
      <Card>
        <Row spread wrap>
          <Words type="strong">{t('language')}</Words>
          <Pills
            label={t('language')}
            choices={LANGUAGE_CHOICES}
            value={useLanguage()}
            onChange={switchLanguage.run}
          />
        </Row>
      </Card>
      <Menu strings={moreStrings} entries={SETTINGS} />
    </Screen>
  );
}
