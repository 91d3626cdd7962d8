export interface NotificationText {
  title: string;
  body: string;
}
