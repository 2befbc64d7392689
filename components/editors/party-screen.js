import { CIRCUMSTANCES_TITLE } from '../../lib/domain/circumstances';
import { DRIVER_TITLE, MORE_DRIVER_LABELS } from '../../lib/domain/driver';
import { hasCircumstances } from '../../lib/domain/involved-vehicles';
import {
    createPartyFormSchema,
    EMPTY_PARTY,
    PARTY_TITLE,
} from '../../lib/domain/party';
import {
    SMALL_PRINT_KINDS,
    UNSPECIFIED_KINDS,
} from '../../lib/domain/photo-subjects';
import { getPhotosOfKinds } from '../../lib/domain/photos';
import { MORE_VEHICLE_LABELS, VEHICLE_TITLE } from '../../lib/domain/vehicle';
import { useServices } from '../../lib/store/services-context';
import { DriverFields, MoreDriverFields } from '../forms/driver-fields';
import { FieldGroupTitle } from '../forms/field-group-title';
import { MoreDetails } from '../forms/optional-fields';
import { MoreVehicleFields, VehicleFields } from '../forms/vehicle-fields';
import { useRecord } from '../navigation/record-scope';
import { ListItemEditor } from './list-item-editor';

const DELETION_MESSAGE = `Its details, and everything about it in "${CIRCUMSTANCES_TITLE}", will be removed from the record.`;

export function PartyScreen({ route }) {
    const { clock } = useServices();
    const record = useRecord();

    return (
        <ListItemEditor
            title={PARTY_TITLE}
            listName="additionalParties"
            noun="vehicle"
            pluralNoun="vehicles"
            schema={createPartyFormSchema(clock)}
            emptyItem={EMPTY_PARTY}
            deletionMessage={
                hasCircumstances(record, route.params.itemId)
                    ? DELETION_MESSAGE
                    : undefined
            }
            toFormValues={({ driver, vehicle }) => ({ ...vehicle, ...driver })}
            referencePhotos={getPhotosOfKinds(record, [
                ...SMALL_PRINT_KINDS,
                ...UNSPECIFIED_KINDS,
            ])}
        >
            <FieldGroupTitle>{VEHICLE_TITLE}</FieldGroupTitle>
            <VehicleFields nextFieldName="name" />
            <FieldGroupTitle>{DRIVER_TITLE}</FieldGroupTitle>
            <DriverFields />
            <MoreDetails
                fieldNames={Object.keys({
                    ...MORE_VEHICLE_LABELS,
                    ...MORE_DRIVER_LABELS,
                })}
            >
                <MoreVehicleFields />
                <MoreDriverFields />
            </MoreDetails>
        </ListItemEditor>
    );
}
