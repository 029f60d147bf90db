import { Directory } from 'expo-file-system'
import * as Linking from 'expo-linking'
import { createWidget, widgetsDirectory } from 'expo-widgets'
import { NextDoseWidget, WIDGET_NAME } from '../../widget/next_dose_widget'
import { createWidgetProps, type WidgetProps } from '../../widget/widget_props'
import {
  prepareThumbnail,
  removeOtherThumbnails
} from './ios_widget_thumbnails'
import type { Widget } from './widget'
import { parseWidgetUrl } from './widget_links'

function createThumbnailDirectory(): Directory {
  if (!widgetsDirectory) {
    throw new Error('widgetsDirectory is null: the app group is unavailable')
  }
  const directory = new Directory(widgetsDirectory, 'thumbnails')
  directory.create({ idempotent: true })
  return directory
}

export function createIosWidget(): Widget {
  // Stores the layout in the app group, where the extension reads it.
  const nativeWidget = createWidget<WidgetProps>(WIDGET_NAME, NextDoseWidget)

  return {
    async updateTimeline(entries) {
      const directory = createThumbnailDirectory()
      const attachmentId = entries.find(({ snapshot }) => snapshot.pet)
        ?.snapshot.pet?.photoAttachmentId
      const photoUri =
        attachmentId && (await prepareThumbnail(directory, attachmentId))
      nativeWidget.updateTimeline(
        entries.map(({ timestamp, snapshot }) => ({
          date: new Date(timestamp),
          props: createWidgetProps(snapshot, photoUri)
        }))
      )
      removeOtherThumbnails(directory, attachmentId)
    },

    onWidgetTap(listener) {
      function handleUrl(url: string | null): void {
        const link = url && parseWidgetUrl(url)
        if (!link) return
        // expo-linking keeps the latest URL, and would report it to the next listener.
        Linking.clearInitialURL()
        listener(link)
      }

      const subscription = Linking.addEventListener('url', ({ url }) =>
        handleUrl(url)
      )
      handleUrl(Linking.getLinkingURL())
      return () => subscription.remove()
    }
  }
}
