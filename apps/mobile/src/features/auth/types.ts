import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type AuthParams = { Welcome: undefined; Email: undefined; Code: { email: string } };

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<AuthParams, Name>;
