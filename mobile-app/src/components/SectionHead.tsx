import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Words } from './Words';

/** A heading within a screen, with an optional action as its child. */
export function SectionHead({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children?: ReactNode;
}) {
  return (
    <Column gap={0} style={styles.head}>
      <Row spread wrap>
        <Words type="cardTitle" role="heading" aria-level={2}>
          {title}
        </Words>
        {children}
      </Row>
      {!!hint && (
        <Words type="small" ink="muted">
          {hint}
        </Words>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ head: { paddingTop: 8 } });
