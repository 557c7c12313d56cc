import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useActivePack } from '../../../context/PackContext';

type Props = {
  record: { descKey?: string };
};

/** The game's own description. It renders nothing unless the active pack was built with media. */
export default function GameDescription({ record }: Props) {
  const description = useActivePack().texts.findDescription(record);

  if (description === undefined) {
    return null;
  }
  return (
    <Card>
      <AppText color="textMuted">{description}</AppText>
    </Card>
  );
}
