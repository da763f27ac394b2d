import { registerRootComponent } from "expo";
import { App } from "./App";
import { defineDutyTask } from "./stores/duty";

// Here and not in the App, because the OS can wake the task with no screen.
defineDutyTask();
registerRootComponent(App);
