import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeedList } from '@/src/components/feed/FeedList';
import { ActionRow } from '@/src/components/ui/ActionRow';
import { ListRow } from '@/src/components/ui/ListRow';
import { MessageView } from '@/src/components/ui/MessageView';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { TwoToneTitle } from '@/src/components/ui/TwoToneTitle';
import { INFO_CATEGORY_DETAILS } from '@/src/constants/infoCategories';
import { QUESTIONS } from '@/src/constants/questions';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useInfoScreen } from '@/src/hooks/useInfoScreen';
import { SPACING } from '@/src/theme/metrics';

export function InfoScreen(): ReactElement {
  const { feed, sections } = useInfoScreen();
  const navigation = useAppNavigation();

  const header = (
    <>
      <TwoToneTitle overline="Good to know" title="Donation guide" />
      <ActionRow
        isPrimary
        icon="help"
        label="Can I donate?"
        description={`${QUESTIONS.length} quick questions. Your answers aren’t saved.`}
        onPress={() => navigation.navigate('Questionnaire')}
      />
    </>
  );

  return (
    <FeedList
      feed={feed}
      items={sections}
      header={header}
      emptyView={
        <MessageView
          icon="book-outline"
          title="No articles yet"
          message="The guide will appear here. Pull down to check again."
        />
      }
      getItemKey={({ category }) => category}
      renderItem={({ item: { category, articles } }) => {
        const { title, icon, tone } = INFO_CATEGORY_DETAILS[category];
        return (
          <View style={styles.section}>
            <Section title={title}>
              <RowGroup>
                {articles.map((article) => (
                  <ListRow
                    key={article.id}
                    icon={icon}
                    tone={tone}
                    title={article.title}
                    onPress={() => navigation.navigate('InfoArticle', { articleId: article.id })}
                  />
                ))}
              </RowGroup>
            </Section>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.sm },
});
