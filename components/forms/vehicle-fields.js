import { TextField } from './text-field';

export function VehicleFields({
    makeField = 'make',
    modelField = 'model',
    colorField = 'color',
    nextName,
}) {
    return (
        <>
            <TextField
                name="plate"
                label="Plate"
                type="identifier"
                nextName={makeField}
            />
            <TextField
                name={makeField}
                label="Make"
                type="name"
                nextName={modelField}
            />
            <TextField
                name={modelField}
                label="Model"
                type="name"
                nextName={colorField}
            />
            <TextField
                name={colorField}
                label="Color"
                type="name"
                nextName={nextName}
            />
        </>
    );
}
