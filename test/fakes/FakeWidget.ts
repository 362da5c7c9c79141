import type { Widget, WidgetContent } from '../../src/services/widget';

export class FakeWidget implements Widget {
  content: WidgetContent | null = null;

  async updateWidget(content: WidgetContent): Promise<void> {
    this.content = content;
  }
}
