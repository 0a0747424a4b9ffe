import type { TermsText } from '@divit/domain/account/terms';
import { Column } from '../../components/Layout';
import { SectionHead } from '../../components/SectionHead';
import { Words } from '../../components/Words';

export function TermsBody({ summary, sections }: TermsText) {
  return (
    <>
      <Words type="strong">{summary}</Words>
      {sections.map(({ heading, text }) => (
        <Column key={heading} gap={2}>
          <SectionHead title={heading} />
          <Words selectable>{text}</Words>
        </Column>
      ))}
    </>
  );
}
