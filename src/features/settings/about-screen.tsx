import Constants from 'expo-constants';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CREDIT_SECTIONS, type Credit } from './credits';
import { AppText } from '../../ui/app-text';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { ScreenTitle } from '../../ui/screen-title';
import { SectionHeader } from '../../ui/section-header';

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <ScreenHeader title="About and sources" />
      <ScreenScrollView>
        <ScreenTitle title="Scripture Study" overline={version && `Version ${version}`} />
        <AppText variant="secondary">
          Search, read and reflect, with no connection and no account. What you write and save stays on this phone
          unless you share it. If you turn on online translations, the app asks its server for the chapters you open.
        </AppText>
        {CREDIT_SECTIONS.map(({ title, credits }) => (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <ListGroup>
              {credits.map((credit) => (
                <CreditRow key={credit.name} {...credit} />
              ))}
            </ListGroup>
          </Fragment>
        ))}
        <View style={styles.licenses}>
          <ListGroup>
            <ListRow icon={Scale} title="Licenses" onPress={() => router.navigate('/licenses')} />
          </ListGroup>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

function CreditRow({ name, description, terms }: Credit): ReactElement {
  return (
    <View accessible style={styles.credit}>
      <AppText variant="serifRow">{name}</AppText>
      <AppText variant="secondary">{description}</AppText>
      <AppText variant="control">{terms}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { gap: 4, paddingHorizontal: 16, paddingVertical: 14 },
  licenses: { marginTop: 24 },
});
