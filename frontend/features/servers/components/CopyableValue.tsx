import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import { showToast } from '../../../components/overlay/overlayStore';

type Props = {
  label: string;
  value: string;
};

export default function CopyableValue({ label, value }: Props) {
  const { t } = useTranslation();

  async function copyValue() {
    if (await setStringAsync(value)) {
      showToast({ message: t('servers.players.copied') });
    }
  }

  return (
    <ListRow
      title={label}
      subtitle={value}
      controls={
        <IconButton
          icon="copy-outline"
          label={t('servers.players.copy', { label })}
          onPress={copyValue}
        />
      }
    />
  );
}
