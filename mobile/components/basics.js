// The part of the kit that Sign-in uses. It imports only this, since a browser waits for all of it.
export { useAction, useForm } from "@towtruck/client";
export { Badge } from "./Badge";
export { Button, IconButton } from "./Button";
export { Card, Divider } from "./Card";
export { CodeInput } from "./CodeInput";
export { Input } from "./Input";
export { Inline, Section, Stack } from "./Layout";
export { ErrorNotice, Notice } from "./Notice";
export { Page } from "./Page";
export { Row, RowGroup, ToggleRow } from "./Row";
export { EmptyState, ErrorState, QueryView, Skeleton } from "./States";
export { Text } from "./Text";
