import type { StaffProduct } from '@jabita/core/api/staff-catalog';
import { thumbnailUrl } from '@jabita/core/links';
import { useState } from 'react';
import { useAddPictureMutation, useSaveProductMutation } from '../../../store/staff-catalog-api';
import type { PickedFile } from '../../../types/picked-file';

/** Kept as steps and not as a list, so that a picture that a colleague adds meanwhile survives. */
interface PictureEdits {
  removed: string[];
  added: PickedFile[];
  cover?: string;
}

export interface Pictures {
  /** A picture's key is its id or, until it is uploaded, its address on the phone. */
  shown: { key: string; url: string }[];
  hasUnsaved: boolean;
  add(photo: PickedFile): void;
  remove(key: string): void;
  makeCover(key: string): void;
  /** Throws a failure, and keeps the steps that are left for another try. */
  saveTo(product: StaffProduct): Promise<void>;
}

const NO_EDITS: PictureEdits = { removed: [], added: [] };

function coverFirst(keys: string[], cover?: string): string[] {
  return [...keys.filter((key) => key === cover), ...keys.filter((key) => key !== cover)];
}

export function usePictures(product?: StaffProduct): Pictures {
  const [edits, setEdits] = useState(NO_EDITS);
  const [saveProduct] = useSaveProductMutation();
  const [addPicture] = useAddPictureMutation();
  const { removed, added } = edits;
  const isKept = (id: string): boolean => !removed.includes(id);
  const keys = [...(product?.imageIds.filter(isKept) ?? []), ...added.map(({ uri }) => uri)];

  function urlOf(key: string): string {
    const url = product?.imageUrls[product.imageIds.indexOf(key)];
    return url ? thumbnailUrl(url) : key;
  }

  async function saveTo({ id, imageIds }: StaffProduct): Promise<void> {
    let { cover } = edits;
    let ids = imageIds.filter(isKept);
    if (ids.length < imageIds.length) await saveProduct({ id, imageIds: ids }).unwrap();
    for (const [index, file] of added.entries()) {
      const grown = (await addPicture({ id, file }).unwrap()).imageIds;
      if (cover === file.uri) cover = grown.find((imageId) => !ids.includes(imageId));
      ids = grown;
      setEdits({ removed: [], added: added.slice(index + 1), cover });
    }
    if (cover) await saveProduct({ id, imageIds: coverFirst(ids, cover) }).unwrap();
    setEdits(NO_EDITS);
  }

  return {
    shown: coverFirst(keys, edits.cover).map((key) => ({ key, url: urlOf(key) })),
    hasUnsaved: edits !== NO_EDITS,
    add: (photo) => setEdits((now) => ({ ...now, added: [...now.added, photo] })),
    remove: (key) =>
      setEdits({
        ...edits,
        removed: [...removed, key],
        added: added.filter(({ uri }) => uri !== key),
      }),
    makeCover: (cover) => setEdits({ ...edits, cover }),
    saveTo,
  };
}
