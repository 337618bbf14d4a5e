import { JAR_KINDS, type JarKind } from '@paintjar/core';
import type { ReactElement } from 'react';
import { PickerField } from '../../ui';
import type { FieldProps } from '../../ui/Field';
import { getJarName } from './formatting';

interface JarPickerProps extends FieldProps {
  value: JarKind;
  onChange: (jar: JarKind) => void;
}

export function JarPicker(props: JarPickerProps): ReactElement {
  return <PickerField options={JAR_KINDS.map((jar) => ({ value: jar, label: getJarName(jar) }))} {...props} />;
}
