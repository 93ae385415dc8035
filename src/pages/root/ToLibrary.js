import {Redirect} from 'expo-router';

export const ToLibrary = () => <Redirect href="/" />;
