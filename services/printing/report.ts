/** A page to print, with every word and number already written. */
export interface Report {
  readonly title: string;
  readonly subtitle: string;
  readonly summary: readonly { readonly label: string; readonly value: string; readonly caption?: string }[];
  readonly notes: readonly string[];
  readonly sections: readonly ({ readonly heading: string } & (Table | { readonly chart: Chart }))[];
}

export interface Table {
  /** The first `textColumns` hold words, and the rest amounts. */
  readonly columns: readonly string[];
  readonly textColumns?: number;
  readonly rows: readonly { readonly cells: readonly string[]; readonly remark?: string }[];
}

export interface Chart {
  readonly width: number;
  readonly height: number;
  readonly paths: Readonly<Record<'grid' | 'line' | 'dots' | 'doubts' | 'arrows', string>>;
  readonly labels: readonly {
    readonly x: number;
    readonly y: number;
    readonly text: string;
    readonly anchor: 'middle' | 'end';
  }[];
}
