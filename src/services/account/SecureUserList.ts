import {SecureEntry} from './SecureEntry';

/** A list with at most one item per user. An empty list leaves no entry. */
export class SecureUserList<Item extends {userId: string}> extends SecureEntry<
  Item[]
> {
  async listItems(): Promise<Item[]> {
    return (await this.read()) ?? [];
  }

  async putItem(item: Item): Promise<void> {
    await this.write([...(await this.listOtherItems(item.userId)), item]);
  }

  async removeItem(userId: string): Promise<void> {
    const items = await this.listOtherItems(userId);
    await (items.length > 0 ? this.write(items) : this.remove());
  }

  private async listOtherItems(userId: string): Promise<Item[]> {
    return (await this.listItems()).filter(item => item.userId !== userId);
  }
}
