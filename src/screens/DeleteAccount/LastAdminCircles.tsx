import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';

/** The circles that prevent the deletion, each with its two ways out. */
export function LastAdminCircles({
  circles,
}: {
  circles: Schemas['CircleName'][];
}) {
  const navigation = useNavigation();
  return (
    <>
      <Notice
        tone="warning"
        title="Hand over first"
        message={`You’re the only admin of ${circles.length === 1 ? 'this circle' : 'these circles'}. Make someone else an admin, so that the wearer is still looked after.`}
      />
      {circles.map(({ id: wearerId, name }) => (
        <RowGroup key={wearerId}>
          <Row
            avatar={<Avatar name={name} isWearer />}
            title={name}
            subtitle="Needs a new admin"
          />
          <Row
            icon="account-star-outline"
            title="Choose a new admin"
            accessibilityLabel={`Choose a new admin for ${getFirstName(name)}`}
            onPress={() => navigation.navigate('CircleMembers', { wearerId })}
          />
          <Row
            icon="trash-can-outline"
            iconTone="neutral"
            title="Or delete the circle"
            accessibilityLabel={`Or delete the circle of ${getFirstName(name)}`}
            onPress={() => navigation.navigate('WearerDetails', { wearerId })}
          />
        </RowGroup>
      ))}
    </>
  );
}
