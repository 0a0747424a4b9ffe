import type { ReactNode } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { FieldFault, useInputStyles } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { criteriaStrings } from './strings';
import type { TypedCriteria } from './types';

type Props = {
  index: number;
  /** Puts the label on a line of its own. */
  stacked: boolean;
  actions: (MenuAction | false)[];
  children: ReactNode;
};

/** The label given as its child, then the maximum. That box is too narrow to hold its own error. */
export function CriterionRow({ index, stacked, actions, children }: Props) {
  const t = useStrings(criteriaStrings);
  const { atFault } = useInputStyles();
  const fault = useFormState<TypedCriteria>().errors.criteria?.[index]?.maxScore?.message;
  const name = t('criterion', { number: index + 1 });
  return (
    <Column gap={4} grow>
      <Row gap={0} top={!stacked}>
        <Column grow>{stacked ? <Words type="strong">{name}</Words> : children}</Column>
        <Controller<TypedCriteria, `criteria.${number}.maxScore`>
          name={`criteria.${index}.maxScore`}
          render={({ field: { ref, value, onChange } }) => (
            <TextField
              bare
              ref={ref}
              label={t('maximum', { number: index + 1 })}
              placeholder={t('maximumShort')}
              inputMode="numeric"
              value={value}
              onChange={onChange}
              style={[styles.maximum, stacked && styles.wider, !!fault && atFault]}
            />
          )}
        />
        <ActionMenu title={name} label={t('actionsFor', { name })} actions={actions} />
      </Row>
      {!!fault && <FieldFault text={`${t('maximumShort')}: ${fault}`} />}
      {stacked && (
        <Column gap={6} style={styles.ownLine}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ownLine: { paddingRight: 16, paddingBottom: 10 },
  maximum: { width: 60, marginLeft: 6, paddingHorizontal: 2, textAlign: 'center' },
  wider: { width: 88 },
});
