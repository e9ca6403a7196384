import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeaturedThemes } from '../../data/topics/topic-queries';
import { buildTopicPath, TOPICS_PATH } from '../../domain/topics/topic';
import { Chip } from '../../ui/chip';
import { SectionHeader } from '../../ui/section-header';
import { TextButton } from '../../ui/text-button';

export function ThemeChips(): ReactElement {
  const { data: themes = [] } = useFeaturedThemes();
  return (
    <View>
      <SectionHeader
        title="Explore a theme"
        trailing={<TextButton label="All topics" onPress={() => router.navigate(TOPICS_PATH)} />}
      />
      <View style={styles.chips}>
        {themes.map((theme) => (
          <Chip key={theme.slug} label={theme.title} onPress={() => router.navigate(buildTopicPath(theme))} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
});
