import { takeReportedErrors } from './fakes/error-reporter';

afterEach(() => {
    const [error] = takeReportedErrors();

    if (error) {
        throw error;
    }
});
