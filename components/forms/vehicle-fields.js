import { MORE_VEHICLE_LABELS, VEHICLE_LABELS } from '../../lib/domain/vehicle';
import { TextField } from './text-field';

export function VehicleFields({ toFieldName = (name) => name, nextFieldName }) {
    return (
        <>
            <TextField
                name="plate"
                label={VEHICLE_LABELS.plate}
                type="identifier"
                nextFieldName={toFieldName('make')}
            />
            <TextField
                name={toFieldName('make')}
                label={VEHICLE_LABELS.make}
                type="name"
                nextFieldName={toFieldName('model')}
            />
            <TextField
                name={toFieldName('model')}
                label={VEHICLE_LABELS.model}
                type="name"
                nextFieldName={toFieldName('color')}
            />
            <TextField
                name={toFieldName('color')}
                label={VEHICLE_LABELS.color}
                type="name"
                nextFieldName={nextFieldName}
            />
        </>
    );
}

export function MoreVehicleFields() {
    return (
        <>
            <TextField
                name="year"
                label={MORE_VEHICLE_LABELS.year}
                type="digits"
                nextFieldName="vin"
            />
            <TextField
                name="vin"
                label={MORE_VEHICLE_LABELS.vin}
                type="identifier"
                nextFieldName="plateRegion"
            />
            <TextField
                name="plateRegion"
                label={MORE_VEHICLE_LABELS.plateRegion}
                type="name"
                nextFieldName="owner"
            />
            <TextField
                name="owner"
                label={MORE_VEHICLE_LABELS.owner}
                type="name"
            />
        </>
    );
}
