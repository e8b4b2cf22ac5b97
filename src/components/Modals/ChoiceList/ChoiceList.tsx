import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {SectionList} from 'react-native';
import Icon from '../../UI/Icon';
import MediaRow from '../../UI/MediaRow';
import Typography from '../../UI/Typography';
import styles from './styles';

export interface Choice {
  id: string;
  title: string;
  caption: string;
  artworkId: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

interface ChoiceListProps<Item extends Choice> {
  /** Empty sections are left out. */
  sections: {title: string; data: Item[]}[];
  header?: ReactElement;
  onChoose(choice: Item): void;
}

/** Sounds or mixes to choose from, for a `Sheet` with the `list` layout. */
export default function ChoiceList<Item extends Choice>({
  sections,
  header,
  onChoose,
}: ChoiceListProps<Item>) {
  return (
    <SectionList
      sections={sections.filter(({data}) => data.length > 0)}
      initialNumToRender={14}
      stickySectionHeadersEnabled={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderSectionHeader={({section}) => (
        <Typography variant="section" role="heading" style={styles.heading}>
          {section.title}
        </Typography>
      )}
      renderItem={({item}) => (
        <MediaRow
          title={item.title}
          caption={item.caption}
          artworkId={item.artworkId}
          isHighlighted={item.isSelected}
          isDisabled={item.isDisabled}
          aria-selected={item.isSelected}
          accessory={item.isSelected && <Icon icon={Check} color="accent" />}
          onPress={() => onChoose(item)}
        />
      )}
    />
  );
}
