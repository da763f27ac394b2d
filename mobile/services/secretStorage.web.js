export { default as secretStorage } from "@react-native-async-storage/async-storage";
