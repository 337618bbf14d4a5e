import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Text } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';

const TEXTS = { Privacy: 'pro.privacy', Terms: 'pro.terms' } as const;

export function SmallPrintScreen({ navigation, route }: RouteProps<'Privacy' | 'Terms'>): ReactElement {
  const { t } = useTranslation();
  const { title, intro, sections } = t(TEXTS[route.name], { returnObjects: true });
  return (
    <ParentScreen narrow title={title} className="gap-4">
      <Text className="text-[17px] leading-[24px]">{intro}</Text>
      <Card className="gap-5 p-5">
        {sections.map((section) => (
          <View key={section.title} className="gap-1">
            <Text role="heading" aria-level={2} variant="strong">
              {section.title}
            </Text>
            <Text tone="soft">{section.text}</Text>
          </View>
        ))}
      </Card>
      <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
    </ParentScreen>
  );
}
