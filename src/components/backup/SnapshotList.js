import {StyleSheet} from 'react-native';
import {OCCASIONS, formatMoment} from '../../domain/backups';
import {countOf} from '../../domain/text';
import Button from '../ui/Button';
import Labelled from '../ui/Labelled';
import Row from '../ui/Row';

const SnapshotList = ({snapshots, onRestore}) =>
  snapshots.map(snapshot => {
    const title = OCCASIONS[snapshot.occasion];
    const moment = formatMoment(snapshot.madeAt);
    return (
      <Row key={snapshot.name} testID="snapshot">
        <Labelled
          variant="body"
          title={title}
          detail={`${moment} · ${countOf(snapshot.reviews, 'review')}`}
        />
        <Button
          kind="quiet"
          label="Restore"
          aria-label={`Restore: ${title}, ${moment}`}
          testID="bring-back"
          style={styles.button}
          onPress={() => onRestore(snapshot)}
        />
      </Row>
    );
  });

const styles = StyleSheet.create({button: {flexShrink: 0}});

export default SnapshotList;
