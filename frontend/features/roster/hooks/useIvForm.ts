import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Ivs, MAX_IV } from '../individual';
import { createIvFormSchema, formatIvTexts, type IvTexts } from '../ivForm';

export type IvForm = UseFormReturn<IvTexts, unknown, Ivs>;

export function useIvForm(initialIvs: Ivs | undefined): IvForm {
  const { t } = useTranslation();

  return useForm({
    resolver: zodResolver(createIvFormSchema(t('roster.ivError', { max: MAX_IV }))),
    defaultValues: formatIvTexts(initialIvs),
  });
}
