import { encode } from 'js-base64';
import Share from 'react-native-share';

/** Resolves also when the member closes the share sheet without sharing. */
export async function shareJsonFile(fileName: string, json: string): Promise<void> {
  await Share.open({
    // With `url` and `filename`, Android appends an extension to the name and iOS does not.
    urls: [`data:application/json;base64,${encode(json)}`],
    filenames: [fileName],
    type: 'application/json',
    // The library's FileProvider does not cover its default, the external cache directory.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
