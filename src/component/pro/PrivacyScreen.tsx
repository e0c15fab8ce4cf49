import type { ReactElement } from 'react';
import { PUBLISHER_LINKS } from '../../api/pro/config';
import { LegalPage } from './LegalPage';
import { PRIVACY } from './legalText';

const LINKS = {
  'Read this online': PUBLISHER_LINKS.privacy,
  'Contact the publisher': PUBLISHER_LINKS.support,
};

export function PrivacyScreen(): ReactElement {
  return <LegalPage title="Privacy policy" text={PRIVACY} links={LINKS} />;
}
