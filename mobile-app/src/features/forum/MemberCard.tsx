import type { Member } from '@divit/domain/forum/member';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { Avatar } from './Avatar';

type Props = { member: Member; action: { label: string; onPress: () => unknown } };

/** A teacher on a list, with the button that takes her off it. */
export function MemberCard({ member, action }: Props) {
  return (
    <Card>
      <Row wrap role="group" aria-label={member.name} style={styles.line}>
        <Row gap={12} style={styles.member}>
          <Avatar {...member} />
          <Words type="strong">{member.name}</Words>
        </Row>
        <Button look="secondary" {...action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end' },
  member: { flexGrow: 1, flexBasis: 150 },
});
