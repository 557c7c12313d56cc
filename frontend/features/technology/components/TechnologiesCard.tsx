import type { Technology } from '../../../data/schema/technology';
import PreviewCard from '../../catalog/components/PreviewCard';
import TechnologyRow from '../../catalog/components/TechnologyRow';

type Props = {
  title: string;
  technologies: readonly Technology[];
};

export default function TechnologiesCard({ title, technologies }: Props) {
  return (
    <PreviewCard
      title={title}
      rows={technologies.map((record) => ({ record }))}
      renderRow={({ record }) => <TechnologyRow technology={record} />}
    />
  );
}
