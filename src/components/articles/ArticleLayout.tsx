import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/src/components/ui/AppText';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Column } from '@/src/components/ui/Stack';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useOpenLink } from '@/src/hooks/useOpenLink';
import { HtmlContent } from './HtmlContent';

interface ArticleLayoutProps {
  headerTitle: string;
  overline: string;
  article: { title: string; bodyHtml: string; summary?: string };
  cover?: ReactNode;
  children?: ReactNode;
}

export function ArticleLayout({
  headerTitle,
  overline,
  article,
  cover,
  children,
}: ArticleLayoutProps): ReactElement {
  const openLink = useOpenLink();
  return (
    <ScreenContainer header={<StackHeader title={headerTitle} />}>
      {cover}
      <Column gap="sm">
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        <AppText role="heading" variant="screenTitle">
          {article.title}
        </AppText>
      </Column>
      {article.bodyHtml ? (
        <HtmlContent html={article.bodyHtml} onLinkPress={openLink} />
      ) : (
        <AppText variant="article">{article.summary}</AppText>
      )}
      {children}
    </ScreenContainer>
  );
}
